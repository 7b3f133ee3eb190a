import { normalizePath, type HtmlTagDescriptor, type Plugin } from 'vite';
// Node loads this file, and it cannot load a workspace's TypeScript by package name.
import { darkPalette, lightPalette, type Palette } from '../../packages/theme/src/colors';

function createColorSchemeTags(colorScheme: 'light' | 'dark', palette: Palette): HtmlTagDescriptor[] {
  const media = `(prefers-color-scheme: ${colorScheme})`;
  const properties = `--color-background: ${palette.background}; --color-text: ${palette.text}; --color-focus: ${palette.primary};`;
  return [
    { tag: 'meta', attrs: { name: 'theme-color', media, content: palette.background }, injectTo: 'head' },
    { tag: 'style', attrs: { media }, children: `:root { ${properties} }`, injectTo: 'head' },
  ];
}

/** Adds the script at `entryPath` to index.html, with the theme's colours for the time before that script runs. */
export function createHtmlTagsPlugin(entryPath: string): Plugin {
  return {
    name: 'locumfolio:html-tags',
    transformIndexHtml: {
      order: 'pre',
      handler: () => [
        ...createColorSchemeTags('light', lightPalette),
        ...createColorSchemeTags('dark', darkPalette),
        { tag: 'script', attrs: { type: 'module', src: normalizePath(`/@fs/${entryPath}`) }, injectTo: 'body' },
      ],
    },
  };
}
