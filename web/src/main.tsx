import './styles.css';

import { createI18n } from '@engawa/core/i18n/createI18n';
import { loadLanguage } from '@engawa/core/i18n/loadLanguage';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';

import { App } from './App';
import { initializeLanguage } from './services/language';

const RELOAD_DELAY_MS = 3000;

const container = document.getElementById('root');
if (!container) throw new Error('index.html has no element with id "root"');

const initialLanguage = initializeLanguage();
const i18n = createI18n(initialLanguage);
i18n.on('languageChanged', (language) => {
  document.documentElement.lang = language;
});

loadLanguage(i18n, initialLanguage).then(
  () =>
    createRoot(container).render(
      <StrictMode>
        <App i18n={i18n} />
      </StrictMode>,
    ),
  // No error text exists without the string table, and only a reload retries a failed import.
  () => setTimeout(() => location.reload(), RELOAD_DELAY_MS),
);
