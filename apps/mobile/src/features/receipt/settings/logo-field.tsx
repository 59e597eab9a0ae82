import { getImagePath, type ImageReference } from '@pos/domain';
import { Image } from 'expo-image';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useAction, useDeviceContext } from '../../../data';
import { useServices } from '../../../services';
import { Button, Card, IconButton, IconTile, ListRow, PRINT_COLORS, RADII, Row } from '../../../ui';
import { savePhoto } from '../../products';

const THUMBNAIL_SIZE = 56;
const THUMBNAIL_STYLE = {
  width: THUMBNAIL_SIZE,
  height: THUMBNAIL_SIZE,
  borderRadius: RADII.control,
  backgroundColor: PRINT_COLORS.paper,
};

interface LogoFieldProps {
  logo: ImageReference | null;
  onChange: (logo: ImageReference | null) => void;
}

/** A replaced logo keeps its file, because earlier documents still print it. */
export function LogoField({ logo, onChange }: LogoFieldProps) {
  const { t } = useTranslation(['receipt', 'common']);
  const { photoPicker, imageEncoder, fileStore } = useServices();
  const { generateId } = useDeviceContext();

  const pickLogo = useAction(async () => {
    const [photo] = await photoPicker.pickPhotos(1);
    if (photo) onChange(await savePhoto(imageEncoder, generateId(), photo));
  });

  const thumbnail = logo ? (
    <Image
      source={fileStore.getUri(getImagePath(logo.id))}
      alt={t('settings.logo')}
      contentFit="contain"
      style={THUMBNAIL_STYLE}
    />
  ) : (
    <IconTile icon={ImagePlus} tone="neutral" size={THUMBNAIL_SIZE} />
  );
  const buttons = (
    <Row>
      <Button
        variant="text"
        label={t(logo ? 'common:change' : 'common:choose')}
        isLoading={pickLogo.isPending}
        onPress={() => pickLogo.run()}
      />
      {logo && (
        <IconButton
          icon={Trash}
          size={20}
          color="error"
          label={t('settings.removeLogo')}
          onPress={() => onChange(null)}
        />
      )}
    </Row>
  );
  return (
    <Card>
      <ListRow leading={thumbnail} title={t('settings.logo')} trailing={buttons} />
    </Card>
  );
}
