import Copy from 'lucide-react-native/icons/copy';
import { formatFieldValue, reachesThem, typeName } from '..';
import { useCopy, useDevice } from '../../../shell/phone';
import type { ContactField } from '../../../storage/schema/contacts';
import { IconButton, ListRow } from '../../../ui';
import { CHANNELS, useOpenChannel } from './channels';

/** A read-only contact field with its copy, call or e-mail buttons. */
export function FieldRow({ field }: { field: ContactField }) {
  const { locale } = useDevice();
  const copyText = useCopy();
  const openChannel = useOpenChannel();
  const { type, label, value } = field;
  const scheme = type === 'TEL' ? 'tel' : 'mailto';

  return (
    <ListRow
      title={formatFieldValue(field, locale.tag)}
      detail={label ? `${typeName(type)} · ${label}` : typeName(type)}
      lines={type === 'KEY' ? 1 : undefined}
      actions={
        <>
          {reachesThem(field) && (
            <IconButton
              label={`${CHANNELS[scheme].label} ${value}`}
              icon={CHANNELS[scheme].icon}
              tone="accent"
              onPress={() => openChannel(scheme, value)}
            />
          )}
          <IconButton
            label={`Copy ${reachesThem(field) ? value : typeName(type).toLowerCase()}`}
            icon={Copy}
            tone="muted"
            onPress={() => copyText(value)}
          />
        </>
      }
    />
  );
}
