import { lazy, type ReactElement } from 'react';
import { sheetClosed, toastRaised } from '@store/session';
import { useAppDispatch, useAppSelector } from '@store/store';
import { COMMON } from '@utils/wording';
import Deferred from './Deferred';

const InfoSheet = lazy(() => import('./InfoSheet'));

export default function SheetHost(): ReactElement | null {
  const dispatch = useAppDispatch();
  const topic = useAppSelector(state => state.session.sheet);
  const close = (): void => {
    dispatch(sheetClosed());
  };

  function giveUp(): void {
    close();
    dispatch(toastRaised(COMMON.crashed));
  }

  return (
    topic && (
      <Deferred onFailure={giveUp}>
        <InfoSheet topic={topic} onClose={close} />
      </Deferred>
    )
  );
}
