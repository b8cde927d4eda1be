import { defineConfig } from 'vite';

export default defineConfig({
  base: './',
  logLevel: 'warn',
  build: {
    // Wall panels often have an old Android WebView.
    target: 'chrome103',
    // The page has no server components, so a library's "use client" means nothing.
    rolldownOptions: { checks: { moduleLevelDirective: false } },
  },
});
