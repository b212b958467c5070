import { MAX_FILE_BYTES } from '@sunrafter/shared/entities/fileRecord';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/Confirm';
import { useAttempt } from '../../hooks/useAttempt';
import { useErrorText } from '../../hooks/useErrorText';
import { useFormat } from '../../hooks/useFormat';
import { useEditor, useServices } from '../../hooks/useServices';
import type { MediaSource, Scaling } from '../../services/media';
import type { FileOwner, LocalFile } from '../../sync/Editor';
import { isPicture } from './fileKinds';
import { fileSize } from './fileSize';

const THUMBNAIL: Scaling = { longestSidePx: 480, format: 'jpeg', quality: 0.7 };

interface Adding {
  addFrom(source: MediaSource): Promise<unknown>;
  /** How many picked files have yet to be stored on the device. */
  left: number;
}

/** Picks files and queues their uploads. One that can't be added is named, and holds up none of the others. */
export function useAddFiles(owner: FileOwner): Adding {
  const { t } = useTranslation();
  const { pickFiles, scaleImage } = useServices();
  const editor = useEditor();
  const format = useFormat();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const errorText = useErrorText();
  const [left, setLeft] = useState(0);

  /** Resolves to the reason why the file was not added, if there is one. */
  async function add(file: LocalFile): Promise<string | undefined> {
    const { name, sizeBytes } = file;
    if (sizeBytes > MAX_FILE_BYTES)
      return t('files.tooLarge', { name, size: fileSize(sizeBytes, format), limit: fileSize(MAX_FILE_BYTES, format) });
    // An image that this device can't decode may well open on another.
    const thumbnail = isPicture(file) ? await scaleImage(file.uri, THUMBNAIL).catch(() => undefined) : undefined;
    try {
      await editor.save(editor.upload({ ...file, thumbnailUri: thumbnail?.uri }, owner));
      return undefined;
    } catch (error) {
      return `${name}: ${errorText(error)}`;
    }
  }

  async function addAll(files: LocalFile[]): Promise<void> {
    const reasons: string[] = [];
    setLeft((count) => count + files.length);
    for (const file of files) {
      const reason = await add(file);
      if (reason) reasons.push(reason);
      setLeft((count) => count - 1);
    }
    if (reasons.length)
      await confirm({ title: t('files.notAdded', { count: reasons.length }), message: reasons.join('\n\n') });
  }

  return { left, addFrom: (source) => attempt(() => pickFiles(source, { multiple: true }).then(addAll)) };
}
