import type { Context } from '../../context.js';
import type { Transaction } from '../../database/database.js';
import { DOCUMENT_KINDS, type DocumentKind, type ImageKind } from '../../database/models/Image.js';
import { UnprocessableError } from '../../errors/AppError.js';
import type { DocumentView } from '../../schemas/applications.js';
import { encodeImage, getImageUrl, replaceImage } from '../accounts/images.js';

function getDraftKind(kind: DocumentKind): ImageKind {
  return `draft_${kind}`;
}

/** Lists the documents of a driver's submitted application or, with `isDraft`, the later uploads. */
export async function listDocuments(
  { database }: Context,
  driverId: string,
  { isDraft = false, transaction }: { isDraft?: boolean; transaction?: Transaction } = {},
): Promise<DocumentView[]> {
  const images = await database.Image.findAll({
    attributes: ['id', 'kind'],
    where: { ownerId: driverId },
    transaction,
  });
  return DOCUMENT_KINDS.flatMap((kind) => {
    const imageKind = isDraft ? getDraftKind(kind) : kind;
    const url = getImageUrl(images.find((image) => image.kind === imageKind)?.id ?? null);
    return url ? [{ kind, url }] : [];
  });
}

/** Stores an upload without touching what agents review or have approved. */
export async function saveDraftDocument(
  context: Context,
  driverId: string,
  kind: DocumentKind,
  file: File,
): Promise<void> {
  const content = await encodeImage(file, kind);
  await context.database.runTransaction((transaction) =>
    replaceImage(context, { ownerId: driverId, kind: getDraftKind(kind), content }, transaction),
  );
}

export async function discardDraftDocuments(
  { database }: Context,
  driverId: string,
): Promise<void> {
  await database.Image.destroy({
    where: { ownerId: driverId, kind: DOCUMENT_KINDS.map(getDraftKind) },
  });
}

/** Replaces documents with their drafts and returns how many. Throws when a document is missing. */
export async function submitDraftDocuments(
  context: Context,
  ownerId: string,
  transaction: Transaction,
): Promise<number> {
  const { database } = context;
  await database.acquireLock(`images:${ownerId}`, transaction);
  const drafts = await listDocuments(context, ownerId, { isDraft: true, transaction });
  for (const { kind } of drafts) {
    await database.Image.destroy({ where: { ownerId, kind }, transaction });
    await database.Image.update(
      { kind },
      { where: { ownerId, kind: getDraftKind(kind) }, transaction },
    );
  }
  const documents = await listDocuments(context, ownerId, { transaction });
  const missingKind = DOCUMENT_KINDS.find((kind) => !documents.some((item) => item.kind === kind));
  if (missingKind) {
    throw new UnprocessableError('document_missing', `Document of kind ${missingKind} is missing`, {
      kind: missingKind,
    });
  }
  return drafts.length;
}
