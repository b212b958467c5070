import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Fields } from '@sunrafter/shared/sync/wire';
import type { FileFolder } from '../../server/src/files/FileFolder';
import type { Job } from './sales';
import type { Colleague, Timeline } from './timeline';

interface SampleFile {
  name: string;
  mime: string;
  bytes: Buffer;
}

function surveyNotes({ name, address, panels, wish }: Job): SampleFile {
  const text = `Site survey: ${name}\n${address}\n\n${wish}\nRoom for ${panels} panels. Rafters are 70 cm apart.\n`;
  return { name: 'Survey notes.txt', mime: 'text/plain', bytes: Buffer.from(text) };
}

/** Puts the files' bytes in place, and notes their uploads. */
export async function addFiles(timeline: Timeline, files: FileFolder, jobs: Job[]): Promise<void> {
  async function upload(days: number, who: Colleague, links: Fields, { bytes, ...file }: SampleFile): Promise<void> {
    const storageKey = `${timeline.team[who].companyId}/${randomUUID()}`;
    const path = join(files.incoming, randomUUID());
    await writeFile(path, bytes);
    await files.keep(path, storageKey);
    timeline.on(days, who, (author) =>
      author.create('fileRecord', { ...links, ...file, storageKey, sizeBytes: bytes.length }),
    );
  }

  const surveyed = jobs.filter(({ age }) => age > 10 && age < 80);
  await Promise.all(
    surveyed.map((job) => upload(7 - job.age, job.seller, { requestId: job.requestId }, surveyNotes(job))),
  );
}
