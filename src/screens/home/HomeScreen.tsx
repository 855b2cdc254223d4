import { useNavigation } from '@react-navigation/native';
import { ScrollArea } from '../../components/ScrollArea';
import { useTheme } from '../../hooks/useTheme';
import { HomeDock } from '../apps/HomeDock';
import { SosHoldLayout } from '../sos/SosHoldLayout';
import { ContactGrid } from './ContactGrid';
import { HomeClock } from './HomeClock';
import { HomeShortcuts } from './HomeShortcuts';
import { MedicalIdButton } from './MedicalIdButton';
import { StatusPills } from './StatusPills';

export function HomeScreen() {
  const navigation = useNavigation();
  const { isLandscape } = useTheme();
  return (
    <SosHoldLayout
      sideHeader={isLandscape && <HomeClock />}
      sideButton={<MedicalIdButton onPress={() => navigation.navigate('MedicalId')} />}
    >
      <ScrollArea>
        {!isLandscape && <HomeClock />}
        <StatusPills />
        <ContactGrid />
        <HomeDock />
        <HomeShortcuts />
      </ScrollArea>
    </SosHoldLayout>
  );
}
