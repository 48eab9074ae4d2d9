import { createRoot } from 'react-dom/client';
import '../fonts.css';
import './two-phones.css';
import { TwoPhonesPage } from './TwoPhonesPage';

createRoot(document.body.appendChild(document.createElement('div'))).render(<TwoPhonesPage />);
