@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

html {
  color-scheme: light dark;
  background: #888;
}

/* The transform makes sheets, which are fixed to the viewport, stay inside the phone-wide body. */
body {
  max-width: 430px;
  margin: 0 auto;
  overflow: hidden;
  transform: translateZ(0);
}

#root {
  display: flex;
}

/* Replaces the browser's font and arrow, so that a picker matches the fields around it. */
select {
  appearance: none;
  padding: 0 28px 0 4px;
  font-family: -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif !important;
  background: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24'%3E%3Cpath d='m7 9.5 5 5 5-5' fill='none' stroke='%237a8497' stroke-width='2'/%3E%3C/svg%3E")
    no-repeat right 4px center / 20px;
}
