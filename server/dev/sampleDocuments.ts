import sharp from 'sharp';
import type { Context } from '../src/context.js';
import { DOCUMENT_KINDS, type DocumentKind } from '../src/database/models/Image.js';

const SAMPLES: Record<DocumentKind, { title: string; color: string }> = {
  licence: { title: 'LICENCIA DE CONDUCIR', color: '#1F6F54' },
  ine: { title: 'CREDENCIAL PARA VOTAR', color: '#7A3E6B' },
  registration: { title: 'TARJETA DE CIRCULACIÓN', color: '#2B5A8A' },
  insurance: { title: 'PÓLIZA DE SEGURO', color: '#8A5A1F' },
};

/** Draws a JPEG that stands for a document and is marked as a sample. */
export function drawSampleDocument(kind: DocumentKind): Promise<Buffer> {
  const { title, color } = SAMPLES[kind];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="856" height="540" font-family="sans-serif">
    <rect width="856" height="540" fill="#F4F1E8"/>
    <rect width="856" height="110" fill="${color}"/>
    <text x="48" y="72" font-size="42" font-weight="bold" fill="white">${title}</text>
    <rect x="48" y="158" width="220" height="280" rx="16" fill="${color}" opacity="0.2"/>
    <path d="M320 180h460M320 250h380M320 320h420M320 390h260" stroke="#C9C4B5" stroke-width="26"/>
    <text x="48" y="500" font-size="30" fill="${color}">MUESTRA SIN VALIDEZ</text>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

export async function createSampleDocuments(
  { database, clock }: Context,
  ownerId: string,
): Promise<void> {
  for (const kind of DOCUMENT_KINDS) {
    const content = await drawSampleDocument(kind);
    await database.Image.create({ ownerId, kind, content, createdAt: clock.now() });
  }
}
