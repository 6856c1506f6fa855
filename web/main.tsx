import { createRoot } from 'react-dom/client';
import App from '@app/index';

createRoot(document.getElementById('root') as HTMLElement).render(<App />);
