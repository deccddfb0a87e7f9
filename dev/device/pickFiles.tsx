import { useState } from 'react';
import type { Sample } from '../samples';
import { showSystemDialog } from './showSystemDialog';

interface PickerOptions {
  title: string;
  samples: Sample[];
  accept: string;
  allowsMultiple: boolean;
}

interface FilePickerProps extends PickerOptions {
  onPick: (files: File[]) => void;
}

const downloadSample = async ({ url, fileName }: Sample): Promise<File> => {
  const blob = await (await fetch(url)).blob();
  return new File([blob], fileName, { type: blob.type });
};

const FilePicker = ({ samples, accept, allowsMultiple, onPick }: FilePickerProps) => {
  const [selection, setSelection] = useState<Sample[]>([]);

  const pickSamples = async (picked: Sample[]) =>
    onPick(await Promise.all(picked.map(downloadSample)));
  const toggleSample = (sample: Sample) =>
    setSelection(current =>
      current.includes(sample) ? current.filter(other => other !== sample) : [...current, sample],
    );

  return (
    <>
      <div className="samples">
        {samples.map(sample => (
          <button
            key={sample.fileName}
            aria-pressed={allowsMultiple ? selection.includes(sample) : undefined}
            onClick={() => (allowsMultiple ? toggleSample(sample) : pickSamples([sample]))}
          >
            {sample.fileName.endsWith('.jpg') && <img src={sample.url} alt="" />}
            {sample.label}
          </button>
        ))}
      </div>
      {allowsMultiple && (
        <button disabled={selection.length === 0} onClick={() => pickSamples(selection)}>
          Add selected
        </button>
      )}
      <label>
        A file of your own…
        <input
          hidden
          type="file"
          accept={accept}
          multiple={allowsMultiple}
          onChange={event => onPick([...(event.target.files ?? [])])}
        />
      </label>
      <button onClick={() => onPick([])}>Cancel</button>
    </>
  );
};

export const pickFiles = async (options: PickerOptions): Promise<File[]> =>
  (await showSystemDialog<File[]>(options.title, close => (
    <FilePicker {...options} onPick={close} />
  ))) ?? [];
