import type { ReactElement, ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import IconButton from '@components/IconButton';
import Label from '@components/Label';
import TopBar from '@components/TopBar';
import { toastRaised } from '@store/session';
import { useAppDispatch } from '@store/store';
import { COMMON } from '@utils/wording';
import Deferred from './Deferred';

/** The title and back button of every screen but Now Playing. */
export default function ScreenFrame({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  const dispatch = useAppDispatch();
  const { goBack } = useNavigation();
  return (
    <>
      <TopBar>
        <IconButton
          icon="arrow-left"
          label={COMMON.back}
          onPress={() => goBack()}
        />
        <Label kind="title" role="heading">
          {title}
        </Label>
      </TopBar>
      <Deferred onFailure={() => dispatch(toastRaised(COMMON.crashed))}>
        {children}
      </Deferred>
    </>
  );
}
