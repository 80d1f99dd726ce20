import Ionicons from '@expo/vector-icons/Ionicons';
import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { OverlayHost } from '@/components/ui/overlay';
import { createI18n } from '@/locales/create-i18n';

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

// An icon whose font is not loaded updates its state outside act().
beforeAll(() => Ionicons.loadFont());

/** Renders a component of the UI kit in English, with no services or account. */
export function renderComponent(element) {
  return render(
    <I18nextProvider i18n={createI18n('en')}>
      <SafeAreaInsetsContext value={INSETS}>
        <OverlayHost>{element}</OverlayHost>
      </SafeAreaInsetsContext>
    </I18nextProvider>,
  );
}
