import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { editWall, selectEditedWall } from '../../api/store/editor';
import { getLocationLabel } from '../../api/wall/location';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { useIsNarrowLayout } from '../common/useIsNarrowLayout';
import { useLocalizer } from '../common/useLocalizer';
import { useAppDispatch, useAppSelector } from '../common/useStore';

/** Asks for the open wall's location while the verdict rests on an assumed one. */
export function LocationPrompt(): ReactElement | null {
  const navigation = useNavigation();
  const localizer = useLocalizer();
  const dispatch = useAppDispatch();
  const location = useAppSelector(state => selectEditedWall(state).location);
  const isNarrowLayout = useIsNarrowLayout();
  const { t } = localizer;
  if (location.isConfirmed) {
    return null;
  }
  return (
    <Banner
      tone="info"
      icon={MapPin}
      title={isNarrowLayout ? undefined : t('editor.locationPrompt.title')}
      message={t(`editor.locationPrompt.${isNarrowLayout ? 'shortMessage' : 'message'}`, {
        location: getLocationLabel(location, localizer),
      })}
    >
      <Button
        size="small"
        label={t('editor.locationPrompt.choose')}
        onPress={() => navigation.navigate('Climate')}
      />
      <Button
        size="small"
        variant="plain"
        label={t('editor.locationPrompt.confirm')}
        onPress={() => dispatch(editWall({ location: { ...location, isConfirmed: true } }))}
      />
    </Banner>
  );
}
