import { type ReactElement, useState } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { MediaPreview } from './MediaPreview';

export function MediaPreviewScreen({ route }: ScreenProps<'MediaPreview'>): ReactElement {
  const [caption, setCaption] = useState('');
  return (
    <MediaPreview
      initialItems={route.params.items}
      replyToId={route.params.replyToId}
      caption={caption}
      onCaptionChange={setCaption}
    />
  );
}
