// @vitest-environment jsdom
import { render } from '@testing-library/react';
import { createElement } from 'react';
import { Trans } from 'react-i18next';
import { expect, test } from 'vitest';

import { BUNDLED_TABLES } from './bundledTables';
import { createI18n } from './createI18n';

const NAMES_WITH_SYNTAX = [
  '{{groupName}}',
  '{{- groupName}}',
  '$t(common.back)',
  '<b>Ken</b>',
  '</strong><br/>',
  "$& $1 $' $$",
  '&lt; &#60; &amp;',
  'O\'Neil & "Co"',
];

test('translates synchronously with bundled tables', () => {
  expect(createI18n('zh-Hant', BUNDLED_TABLES).t('common.save')).toBe('儲存');
});

test('changes language synchronously with bundled tables', () => {
  const i18n = createI18n('en', BUNDLED_TABLES);

  void i18n.changeLanguage('zh-Hans');

  expect(i18n.t('common.close')).toBe('关闭');
});

test.each([
  ['en', 1, '1 member'],
  ['en', 2000, '2,000 members'],
  ['ja', 1, 'メンバー1人'],
  ['es', 1_000_000, '1.000.000 miembros'],
] as const)('selects the plural form in %s for %i', (language, count, expected) => {
  expect(createI18n(language, BUNDLED_TABLES).t('common.memberCount', { count })).toBe(expected);
});

test.each(NAMES_WITH_SYNTAX)('t keeps the value %s as text', (displayName) => {
  const { t } = createI18n('en', BUNDLED_TABLES);

  const text = t('errors.display_name_taken', { displayName, groupName: 'Go Club' });

  expect(text).toContain(`“${displayName}”`);
});

test.each(NAMES_WITH_SYNTAX)('Trans keeps the value %s as text', (name) => {
  const { container } = render(
    createElement(Trans, {
      i18n: createI18n('en', BUNDLED_TABLES),
      defaults: '<strong>{{name}}</strong> joined {{groupName}} as {{name}}',
      values: { name, groupName: 'Go Club' },
      components: { strong: createElement('strong') },
    }),
  );

  expect(container.textContent).toBe(`${name} joined Go Club as ${name}`);
  expect(container.querySelectorAll('*')).toHaveLength(1);
});
