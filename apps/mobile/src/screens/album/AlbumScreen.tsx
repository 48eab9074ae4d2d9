import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen, Tabs } from '../../components';
import { FilesTab } from './FilesTab';
import { LinksTab } from './LinksTab';
import { MediaTab } from './MediaTab';

type AlbumTab = 'media' | 'files' | 'links';

export function AlbumScreen(): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<AlbumTab>('media');
  const tabs = [
    { value: 'media', label: t('media.album.media') },
    { value: 'files', label: t('media.files') },
    { value: 'links', label: t('media.album.links') },
  ] as const;

  return (
    <Screen edges={['top']}>
      <Header title={t('media.album.title')} />
      <Tabs<AlbumTab> tabs={tabs} selectedValue={tab} onSelect={setTab} />
      {tab === 'media' && <MediaTab />}
      {tab === 'files' && <FilesTab />}
      {tab === 'links' && <LinksTab />}
    </Screen>
  );
}
