/* The tokens of core/src/theme/colors.ts that these pages use. */
:root {
  color-scheme: light dark;
  --backgroundGrouped: #f4f6fa;
  --backgroundElevated: #ffffff;
  --separatorLine: #e2e8f0;
  --textPrimary: #0f172a;
  --textMuted: #566579;
  --primaryForeground: #1d56d8;
  --primaryContainer: #e6effe;
}

@media (prefers-color-scheme: dark) {
  :root {
    --backgroundGrouped: #121212;
    --backgroundElevated: #1e1e1e;
    --separatorLine: #333333;
    --textPrimary: #e8e8e8;
    --textMuted: #a3a9b3;
    --primaryForeground: #8ab8ff;
    --primaryContainer: #1d2b45;
  }
}

body {
  margin: 0;
  background: var(--backgroundGrouped);
  color: var(--textPrimary);
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Inter, Roboto, sans-serif;
  line-height: 1.55;
  overflow-wrap: anywhere;
}

body:lang(ja) {
  line-height: 1.8;
}

a {
  color: var(--primaryForeground);
}

header,
main,
footer {
  padding-inline: max(16px, calc(50% - 340px));
}

header {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 60px;
  border-bottom: 1px solid var(--separatorLine);
  background: var(--backgroundElevated);
}

header strong {
  flex: 1;
  font-size: 1.125rem;
}

nav {
  display: flex;
  flex-wrap: wrap;
  margin-top: 16px;
}

.pill {
  display: flex;
  align-items: center;
  min-height: 44px;
  padding-inline: 14px;
  border-radius: 22px;
  font-size: 0.875rem;
  font-weight: 600;
  text-decoration: none;
}

nav .pill:not([aria-current]) {
  color: var(--textMuted);
}

.pill:is([aria-current], :hover, :active) {
  background: var(--primaryContainer);
}

h1 {
  margin: 20px 0 4px;
  font-size: 1.625rem;
  line-height: 1.3;
  letter-spacing: -0.02em;
}

.introduction {
  margin: 0 0 20px;
  color: var(--textMuted);
}

aside,
article {
  border-radius: 16px;
}

aside {
  margin-bottom: 16px;
  background: var(--primaryContainer);
}

aside h2,
::marker {
  color: var(--primaryForeground);
}

article {
  border: 1px solid var(--separatorLine);
  background: var(--backgroundElevated);
}

aside,
section {
  padding: 18px 20px;
}

section + section {
  border-top: 1px solid var(--separatorLine);
}

h2 {
  margin: 0;
  font-size: 1.0625rem;
  line-height: 1.45;
}

p,
ul,
li {
  margin: 8px 0 0;
  font-size: 0.9375rem;
}

ul {
  padding-inline-start: 20px;
}

footer {
  padding-block: 24px 40px;
  color: var(--textMuted);
  font-size: 0.875rem;
  text-align: center;
}
