import { randomUUID } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { projectIdFor } from '@sunrafter/shared/entities/conversion';
import type { Fields } from '@sunrafter/shared/sync/wire';
import { thumbnailKey, type FileFolder } from '../../server/src/files/FileFolder';
import { OPENING_DAY } from './office';
import type { Job } from './sales';
import type { Colleague, Timeline } from './timeline';

interface SampleFile {
  name: string;
  mime: string;
  bytes: Buffer;
  thumbnail?: Buffer;
}

const picture = (file: string): Buffer => readFileSync(new URL(`pictures/${file}`, import.meta.url));

/** A drawing that stands in for a site photo. */
const photo = (drawing: string, title: string): SampleFile => ({
  name: `${title}.jpg`,
  mime: 'image/jpeg',
  bytes: picture(`${drawing}.jpg`),
  thumbnail: picture(`${drawing}-small.jpg`),
});

function surveyNotes({ name, address, panels, wish }: Job): SampleFile {
  const text = `Site survey: ${name}\n${address}\n\n${wish}\nRoom for ${panels} panels. Rafters are 70 cm apart.\n`;
  return { name: 'Survey notes.txt', mime: 'text/plain', bytes: Buffer.from(text) };
}

/** Puts the files' bytes in place, and notes their uploads. */
export function addFiles(timeline: Timeline, { root }: FileFolder, jobs: Job[]): void {
  const { companyId } = timeline.team.mara;
  mkdirSync(join(root, companyId), { recursive: true });

  function upload(days: number, who: Colleague, links: Fields, ...files: SampleFile[]): void {
    for (const { bytes, thumbnail, ...file } of files) {
      const storageKey = `${companyId}/${randomUUID()}`;
      writeFileSync(join(root, storageKey), bytes);
      if (thumbnail) writeFileSync(join(root, thumbnailKey(storageKey)), thumbnail);
      const stored = { storageKey, sizeBytes: bytes.length, hasThumbnail: Boolean(thumbnail) };
      timeline.on(days, who, (author) => author.create('fileRecord', { ...links, ...file, ...stored }));
    }
  }

  upload(OPENING_DAY, 'mara', {}, { name: 'Logo.png', mime: 'image/png', bytes: picture('logo.png') });
  for (const job of jobs.filter(({ age }) => age > 10 && age < 160)) {
    const { age, seller, requestId, reached, isBusiness } = job;
    const onProject = { projectId: projectIdFor(requestId) };
    upload(7 - age, seller, { requestId }, surveyNotes(job), photo('meter', 'Meter cabinet'));
    if (!isBusiness) upload(7 - age, seller, { requestId }, photo('house-before', 'Roof from the garden'));
    if (!['installation', 'commissioning', 'done'].includes(reached)) continue;
    upload(60 - age, 'jonas', onProject, photo('rails', 'Hooks and rails'), photo('panels', 'First panels'));
    if (reached === 'installation') continue;
    const finished = photo(isBusiness ? 'barn' : 'house-after', 'Finished roof');
    upload(70 - age, 'amira', onProject, photo('inverter', 'Inverter'), finished);
  }
}
