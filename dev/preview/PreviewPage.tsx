import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { App } from '../../App';
import { DevelopmentPanel } from '../panel/DevelopmentPanel';
import type { PreviewApi } from './PreviewApi';

const MIN_FRAMED_WIDTH_PX = 800;

export function PreviewPage({ api }: { api: PreviewApi }): ReactElement {
  const isFramed = useWindowDimensions().width >= MIN_FRAMED_WIDTH_PX;
  return (
    <div className={isFramed ? 'preview preview-framed' : 'preview'}>
      <div className="phone">
        <div className="phone-screen">
          <App adapters={api.adapters} />
        </div>
        <div className="status-bar" />
      </div>
      {isFramed && <DevelopmentPanel api={api} />}
    </div>
  );
}
