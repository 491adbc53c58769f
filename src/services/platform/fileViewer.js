import Pdf from 'react-native-pdf';

function PdfView({uri, onError, style}) {
  // The library's default for `trustAllCerts` is true.
  return <Pdf source={{uri}} trustAllCerts={false} onError={onError} style={style} />;
}

export const fileViewer = {PdfView};
