import { readdirSync, writeFileSync } from 'node:fs';

const fileNames = readdirSync('screenshots').filter((fileName) => fileName.endsWith('.png'));
const screenNames = [...new Set(fileNames.map((fileName) => fileName.split('.')[0]))];

const sections = screenNames.map((screenName) => {
  const images = fileNames
    .filter((fileName) => fileName.startsWith(`${screenName}.`))
    .map((fileName) => `<img src="${fileName}" alt="${fileName}" loading="lazy">`);
  return `<h2>${screenName}</h2>\n${images.reverse().join('\n')}`;
});

writeFileSync(
  'screenshots/index.html',
  `<!doctype html><meta charset="utf-8"><title>Parejo screens</title>
<style>body { font-family: sans-serif; background: #d9d4c7 } img { margin: 6px; border-radius: 24px; vertical-align: top }</style>
<h1>${screenNames.length} screens and states</h1>
${sections.join('\n')}`,
);
console.log(`Wrote screenshots/index.html with ${screenNames.length} screens`);
