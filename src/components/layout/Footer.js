import {useEffect, useId, useState} from 'react';
import {View} from 'react-native';
import {useStore} from '../../hooks/useStore';
import {createStore} from '../../utils/createStore';

const footerStore = createStore({heightsById: {}});

function setFooterHeight(id, height) {
  footerStore.setState({heightsById: {...footerStore.getState().heightsById, [id]: height}});
}

function deleteFooterHeight(id) {
  const heightsById = {...footerStore.getState().heightsById};
  delete heightsById[id];
  footerStore.setState({heightsById});
}

/** The height of the tallest visible Footer, or 0. */
export function useFooterHeight() {
  return useStore(footerStore, ({heightsById}) => Math.max(0, ...Object.values(heightsById)));
}

/**
 * The controls that stand directly on the keyboard or the bottom safe area. Toasts stay above them.
 * `isVisible` is false on a screen that is mounted under another.
 */
export function Footer({isVisible = true, style, children}) {
  const id = useId();
  const [height, setHeight] = useState(0);
  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    setFooterHeight(id, height);
    return () => deleteFooterHeight(id);
  }, [height, id, isVisible]);

  return (
    <View onLayout={event => setHeight(event.nativeEvent.layout.height)} style={style}>
      {children}
    </View>
  );
}
