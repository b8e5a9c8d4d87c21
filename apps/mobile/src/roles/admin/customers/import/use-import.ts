import { NetworkError } from '@dispatch/client';
import {
  FILE_TOO_LARGE,
  type ImportField,
  type ImportResult,
  LIMITS,
  SECOND,
} from '@dispatch/domain';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { messageOf } from '@/components/format';
import { pickSpreadsheet } from '@/platform/files';
import { keys } from '@/queries/keys';
import { useSession } from '@/queries/session';

/** What the admin has put right. The server guesses the rest. */
export interface Corrections {
  columns?: ImportField[];
  headerRow?: number;
  /** By row: whether it is the stored customer whom it resembles. */
  isSame?: Record<number, boolean>;
}

interface Upload extends Corrections {
  name: string;
  bytes: Uint8Array;
}

export interface CustomerImport {
  /** The last preview that came, with the file and corrections that it is for. */
  preview?: { upload: Upload; result: ImportResult };
  /** Set once the file has been imported. */
  imported?: ImportResult;
  isReading: boolean;
  /** From 0 to 1 while the file is being imported, and otherwise null. */
  progress: number | null;
  error?: string;
  pickFile: () => void;
  correct: (corrections: Corrections) => void;
  start: () => void;
}

/** How much of the progress bar the upload fills. Writing fills the rest. */
const UPLOAD_SHARE = 0.2;
const MAY_BE_IMPORTED = 'No answer came. Import again to make sure: nobody is added twice';

function rowsWhere(isSame: Corrections['isSame'] = {}, wanted: boolean): string | undefined {
  const rows = Object.entries(isSame).filter(([, value]) => value === wanted);
  return rows.map(([row]) => row).join() || undefined;
}

export function useImport(): CustomerImport {
  const { api } = useSession();
  const queryClient = useQueryClient();
  const [preview, setPreview] = useState<CustomerImport['preview']>();
  const [pickError, setPickError] = useState<string>();
  const [progress, setProgress] = useState(0);
  const advance = (to: number): void => setProgress((reached) => Math.max(reached, to));

  const send = (
    { bytes, columns, headerRow, isSame }: Upload,
    isPreview: boolean,
  ): Promise<ImportResult> =>
    api.call('importCustomers', {
      query: {
        preview: String(isPreview),
        columns: columns?.join(),
        headerRow: headerRow?.toString(),
        sameRows: rowsWhere(isSame, true),
        newRows: rowsWhere(isSame, false),
      },
      body: bytes,
      onUploadProgress: isPreview ? undefined : (fraction) => advance(fraction * UPLOAD_SHARE),
    });
  const reading = useMutation({ mutationFn: (upload: Upload) => send(upload, true) });
  const writing = useMutation({
    mutationFn: (upload: Upload) => send(upload, false),

    onMutate: () => setProgress(0),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: keys.allCustomers }),
  });
  useQuery({
    queryKey: keys.importProgress,
    enabled: writing.isPending,
    refetchInterval: SECOND / 2,
    async queryFn() {
      const { progress: rows } = await api.call('getImportProgress');
      if (rows) advance(UPLOAD_SHARE + ((1 - UPLOAD_SHARE) * rows.written) / rows.total);
      return rows;
    },
  });

  function read(upload: Upload): void {
    writing.reset();
    setPickError(undefined);
    reading.mutate(upload, { onSuccess: (result) => setPreview({ upload, result }) });
  }

  async function pickFile(): Promise<void> {
    const file = await pickSpreadsheet();
    if (!file) return;
    setPreview(undefined);
    writing.reset();
    if (file.size > LIMITS.import.bytes) throw new Error(FILE_TOO_LARGE);
    read({ name: file.name, bytes: await file.read() });
  }

  const writeError =
    writing.error instanceof NetworkError ? MAY_BE_IMPORTED : writing.error?.message;
  return {
    preview,
    imported: writing.data,
    isReading: reading.isPending,
    progress: writing.isPending ? progress : null,
    error: pickError ?? writeError ?? reading.error?.message,
    pickFile: () => void pickFile().catch((error: unknown) => setPickError(messageOf(error))),
    correct: (corrections) => preview && read({ ...preview.upload, ...corrections }),
    start: () => preview && writing.mutate(preview.upload),
  };
}
