import type { ImportMapping } from '@core/types/import-mapping';
import type { MappingRequest, RememberedMapping } from '../../../types/import-mapping';
import type { StoredProgramme, StoredSource } from '../../../types/import-plan';
import type { Programme, ReadSettings } from '../../../types/programme-file';
import type { MappingStep } from '../../mapping/mapping-step';
import { readMapped, tryReading, withSameLayout } from '../../mapping/read-mapped';
import { identifySource } from '../comparison/identify-source';
import { readProgramme } from './read-programme';

interface SourceRequest extends MappingRequest {
  forum: ReadSettings;
  fileName: string;
  /** The id of a source, or `new`; by default it is told from the file. */
  source?: string;
}

const rememberedFor = (source: StoredSource | undefined): RememberedMapping | undefined =>
  source?.mapping ? (JSON.parse(source.mapping) as RememberedMapping) : undefined;

/** Reads a programme with the choices made for its source. Another source with the same headers lends its columns only. */
export function readForSource(
  bytes: Uint8Array,
  stored: StoredProgramme,
  request: SourceRequest,
): ReturnType<typeof readMapped<Programme>> {
  const read = (step: MappingStep): Promise<Programme> => readProgramme(bytes, request.forum, step);
  const remembered = stored.sources.flatMap((source) => {
    const earlier = rememberedFor(source);
    return earlier ? [{ ...earlier, id: source.id }] : [];
  });
  const sourceOf = (programme: Programme | undefined): StoredSource | undefined =>
    request.source === undefined
      ? programme && identifySource(programme, request.fileName, stored)
      : stored.sources.find(({ id }) => id === request.source);

  async function recall(headers: string[], unmapped?: Programme): Promise<ImportMapping | undefined> {
    if (remembered.length === 0) return undefined;
    const known = sourceOf(unmapped);
    if (known) return rememberedFor(known)?.mapping;
    // The file may show its source only once it is read with that source's choices.
    const similar = withSameLayout(remembered, headers);
    if (!similar) return undefined;
    const { result } = await tryReading(read, similar.mapping);
    return sourceOf(result)?.id === similar.id ? similar.mapping : { columns: similar.mapping.columns };
  }
  return readMapped(read, request, recall);
}
