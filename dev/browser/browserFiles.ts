/** Opens the browser's own file chooser. Gives an empty list on cancel. */
export function chooseFiles(accept: string, multiple = false): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true, accept, multiple });
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? []));
      input.remove();
    };
    input.click();
  });
}

export const extensionOf = (file: File): string => /\.(\w+)$/.exec(file.name)?.[1] ?? 'bin';

export async function withObjectUrl<Result>(blob: Blob, read: (url: string) => Promise<Result>): Promise<Result> {
  const url = URL.createObjectURL(blob);
  try {
    return await read(url);
  } finally {
    URL.revokeObjectURL(url);
  }
}

export const download = (blob: Blob, name: string): Promise<void> =>
  withObjectUrl(blob, async (href) => Object.assign(document.createElement('a'), { href, download: name }).click());
