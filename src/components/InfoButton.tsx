import type { ReactElement } from 'react';
import type { InfoTopic } from '@customTypes/navigation';
import { sheetOpened } from '@store/session';
import { useAppDispatch } from '@store/store';
import { INFO } from '@utils/wording';
import IconButton from './IconButton';

export default function InfoButton({
  topic,
}: {
  topic: InfoTopic;
}): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <IconButton
      icon="information-outline"
      label={INFO[topic].title}
      onPress={() => dispatch(sheetOpened(topic))}
    />
  );
}
