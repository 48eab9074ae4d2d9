import type { components } from './schema';

export type Schemas = components['schemas'];

export type Cursor = Schemas['Cursor'];
export type DeviceKey = Schemas['DeviceKey'];
export type Envelope = Schemas['Envelope'];
export type EnvelopeKind = Schemas['EnvelopeKind'];
export type Expiration = Schemas['Expiration'];
export type Locale = Schemas['Account']['locale'];
export type OutgoingEnvelope = Schemas['OutgoingEnvelope'];
export type Pair = Schemas['Pair'];
