import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Info from 'lucide-react-native/icons/info';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet, useSheet } from '../../components/Sheet';
import { MAX_ATTACHMENT_COUNT, MAX_MEGABYTES_BY_KIND } from '../fileFormats';
import { useDraftAttachments } from '../useDraftAttachments';

interface AttachButtonProps {
  conversationId: string;
}

export function AttachButton({ conversationId }: AttachButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useSheet();
  const { files, attachFiles } = useDraftAttachments(conversationId);
  const isFull = files.length >= MAX_ATTACHMENT_COUNT;
  const sources = [
    {
      icon: Images,
      title: t('media.attach.library'),
      description: t('media.attach.libraryHint', { maxMegabytes: MAX_MEGABYTES_BY_KIND.video }),
      open: () => attachFiles('libraryPicker'),
    },
    {
      icon: Camera,
      title: t('media.attach.camera'),
      description: t('media.attach.cameraHint'),
      open: () => navigation.navigate('Camera', { conversationId }),
    },
    {
      icon: FileText,
      title: t('media.attach.document'),
      description: t('media.attach.documentHint', { maxMegabytes: MAX_MEGABYTES_BY_KIND.document }),
      open: () => attachFiles('documentPicker'),
    },
  ];

  return (
    <>
      <IconButton icon={Plus} label={t('media.attach.title')} onPress={sheet.open} />
      <Sheet controller={sheet} title={t('media.attach.title')}>
        {isFull && (
          <Banner
            icon={Info}
            text={t('media.attach.full', { maxCount: MAX_ATTACHMENT_COUNT })}
            tone="warning"
          />
        )}
        <ListGroup>
          {sources.map(({ icon, title, description, open }) => (
            <ListRow
              description={description}
              isDisabled={isFull}
              key={title}
              leading={<IconTile icon={icon} tone={isFull ? 'neutral' : 'accent'} />}
              onPress={() => sheet.closeThen(open)}
              title={title}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
