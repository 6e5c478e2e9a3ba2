import { useEffect, useEffectEvent, useState } from 'react';
import type { PictureProps } from '../../../src/device/views';
import type { Decode } from './images';
import { FILL } from './views';

export const createPicture = (decode: Decode) =>
  function Picture({ bytes, fit, label, onLoad, onError }: PictureProps) {
    const [url, setUrl] = useState<string>();
    const fail = useEffectEvent(() => onError?.());

    useEffect(() => {
      const made = decode(bytes).then((blob) => URL.createObjectURL(blob));
      made.then(setUrl, () => fail());
      return () =>
        void made.then(
          (address) => URL.revokeObjectURL(address),
          () => undefined,
        );
    }, [bytes]);

    if (!url) return null;
    return (
      <img
        src={url}
        alt={label}
        draggable={false}
        style={{ ...FILL, objectFit: fit }}
        onLoad={({ currentTarget }) =>
          onLoad?.({ width: currentTarget.naturalWidth, height: currentTarget.naturalHeight })
        }
        onError={onError}
      />
    );
  };
