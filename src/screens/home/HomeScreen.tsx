import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScrollArea } from '../../components/ScrollArea';
import { SPACING } from '../../constants/theme';
import { createStyleHook } from '../../hooks/useTheme';
import { HomeDock } from '../apps/HomeDock';
import { StatusPills } from '../safety/StatusPills';
import { SosButton } from '../sos/SosButton';
import { ContactGrid } from './ContactGrid';
import { HomeClock } from './HomeClock';
import { HomeShortcuts } from './HomeShortcuts';
import { MedicalIdButton } from './MedicalIdButton';

export function HomeScreen() {
  const styles = useStyles();
  const navigation = useNavigation();

  const controls = (
    <View style={styles.emergencyRow}>
      <View style={styles.sosCell}>
        <SosButton />
      </View>
      <View style={styles.medicalIdCell}>
        <MedicalIdButton onPress={() => navigation.navigate('MedicalId')} />
      </View>
    </View>
  );
  return (
    <ScreenLayout controls={controls} isFullWidth>
      <ScrollArea>
        <HomeClock />
        <StatusPills />
        <ContactGrid />
        <HomeDock />
        <HomeShortcuts />
      </ScrollArea>
    </ScreenLayout>
  );
}

const useStyles = createStyleHook(({ isShortViewport, sizeScale }) => ({
  emergencyRow: {
    minHeight: (isShortViewport ? 72 : 92) * sizeScale,
    flexDirection: 'row',
    gap: SPACING.gap,
  },
  sosCell: { flex: 8 },
  medicalIdCell: { flex: 7 },
}));
