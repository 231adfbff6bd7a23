import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { defineConfig, type Plugin } from 'vite';
import tokens from '../../src/themes/tokens.json' with { type: 'json' };

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../dist/watcher');
const FONT_DIRECTORY = join(import.meta.dirname, '../../assets/fonts');

function declareVariables(
  prefix: string,
  values: Record<string, string | number>,
  unit = '',
): string {
  return Object.entries(values)
    .map(([name, value]) => `--${prefix}-${name}: ${value}${unit};`)
    .join('');
}

function declareFont(family: string, weight: number, fileName: string): string {
  const url = JSON.stringify(join(FONT_DIRECTORY, `${fileName}.ttf`));
  return `@font-face { font-family: ${family}; font-weight: ${weight}; font-display: swap; src: url(${url}); }`;
}

/** Provides the app's design tokens and fonts as stylesheets. */
function provideTheme(): Plugin {
  const { colors, fonts, radii, spacing } = tokens;
  const stylesheets: Record<string, string> = {
    'virtual:tokens.css': `
      :root {
        ${declareVariables('color', colors.light)}
        ${declareVariables('radius', radii, 'px')}
        ${declareVariables('spacing', spacing, 'px')}
      }
      @media (prefers-color-scheme: dark) { :root { ${declareVariables('color', colors.dark)} } }`,
    'virtual:fonts.css': [
      declareFont('Text', 500, fonts.medium),
      declareFont('Text', 800, fonts.extraBold),
      declareFont('Figures', 700, fonts.monoBold),
    ].join(''),
  };
  return {
    name: 'provide-theme',
    resolveId: (id) => (id in stylesheets ? id : null),
    load: (id) => stylesheets[id],
  };
}

/** Writes a `.gz` beside each file, which the server sends as it is. */
function precompressFiles(): Plugin {
  return {
    name: 'precompress-files',
    async writeBundle(_options, bundle) {
      for (const file of Object.values(bundle)) {
        const content = file.type === 'chunk' ? file.code : file.source;
        await writeFile(join(OUTPUT_DIRECTORY, `${file.fileName}.gz`), gzipSync(content));
      }
    },
  };
}

export default defineConfig({
  base: '/watch/',
  plugins: [provideTheme(), precompressFiles()],
  build: {
    outDir: OUTPUT_DIRECTORY,
    emptyOutDir: true,
    reportCompressedSize: false,
    // A link from a family chat is often opened on an old phone.
    target: ['chrome87', 'safari14', 'firefox78'],
  },
});
