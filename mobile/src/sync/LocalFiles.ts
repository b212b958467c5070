import type { FileRecord } from '@sunrafter/shared/entities/fileRecord';
import { Semaphore } from 'async-mutex';
import type { MemberApi } from '../api/MemberApi';
import type { FileStore } from '../services/device';

export type Variant = 'file' | 'thumbnail';
type FileInfo = Pick<FileRecord, 'id' | 'mime'>;

const mimeOf = (file: FileInfo, variant: Variant): string => (variant === 'file' ? file.mime : 'image/jpeg');

/** One member's files on this device: those waiting to upload, and those opened before. */
export class LocalFiles {
  /** A grid of thumbnails must leave connections free for sync. */
  private readonly downloads = new Semaphore(3);

  constructor(
    private readonly store: FileStore,
    private readonly api: MemberApi,
    private readonly signal: AbortSignal,
  ) {}

  keep(file: FileInfo, variant: Variant, source: ArrayBuffer | string): Promise<void> {
    return this.store.put(this.keyOf(file, variant), source, mimeOf(file, variant));
  }

  formPart(file: FileInfo, variant: Variant): Promise<Blob | undefined> {
    return this.store.formPart(this.keyOf(file, variant), mimeOf(file, variant));
  }

  /** A local URI for the file, which is downloaded on first use and then opens offline. */
  async open(file: FileInfo, variant: Variant = 'file'): Promise<string> {
    const key = this.keyOf(file, variant);
    const download = async (): Promise<string> => {
      const url = `/files/${file.id}${variant === 'file' ? '' : '/thumbnail'}`;
      await this.keep(
        file,
        variant,
        (await this.api.call<ArrayBuffer>({ url, binary: true, signal: this.signal })).body,
      );
      return (await this.store.uriOf(key))!;
    };
    return (await this.store.uriOf(key)) ?? this.downloads.runExclusive(download);
  }

  async removeAllBut(isWanted: (fileId: string) => boolean): Promise<void> {
    for (const key of await this.store.keys()) {
      const [memberId, fileId = ''] = key.split('_');
      if (memberId === this.api.session.member.id && !isWanted(fileId)) await this.store.remove(key);
    }
  }

  private keyOf({ id }: FileInfo, variant: Variant): string {
    return `${this.api.session.member.id}_${id}_${variant}`;
  }
}
