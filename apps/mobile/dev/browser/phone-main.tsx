import { createRoot } from 'react-dom/client';
import './fonts.css';
import './phone.css';
import { Phone } from './Phone';
import { PhoneControl } from './phone-control';

const parameters = new URLSearchParams(location.search);

window.phone = new PhoneControl(parameters.get('name') ?? 'phone');
if (parameters.get('launch') !== 'manual') window.phone.launchApp();

createRoot(document.body.appendChild(document.createElement('div'))).render(
  <Phone control={window.phone} />,
);
