import { render } from '@testing-library/react-native';
import { createFormat, i18n } from '@vanclerk/core';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { OverlayProvider } from '../../../app/src/shared/components';
import { FormatContext } from '../../../app/src/shared/hooks/useFormat';

const format = createFormat({ language: 'en', country: 'US', currency: 'USD', timeZone: 'UTC' });

function Providers({ children }) {
  return (
    <I18nextProvider i18n={i18n}>
      <FormatContext value={format}>
        <OverlayProvider>{children}</OverlayProvider>
      </FormatContext>
    </I18nextProvider>
  );
}

export const renderKit = element => render(element, { wrapper: Providers });

/** Renders a field with a value of its own, which the test can read and set. */
export function renderField(Field, { value: initial = null, ...props }) {
  const form = {};
  function Form() {
    const [value, set] = useState(initial);
    Object.assign(form, { value, set });
    return <Field {...props} value={value} onChange={set} />;
  }
  renderKit(<Form />);
  return form;
}
