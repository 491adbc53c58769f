import {render} from '@testing-library/react-native';
import {PaperProvider} from 'react-native-paper';
import {LIGHT_THEME} from '../../src/theme/themes';

export function renderThemed(element, theme = LIGHT_THEME) {
  return render(element, {
    wrapper: ({children}) => <PaperProvider theme={theme}>{children}</PaperProvider>,
  });
}
