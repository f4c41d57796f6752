import House from 'lucide-react-native/icons/house';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { useStyles } from './day-map-styles';

/** A stop's number, or a house for 0, the home base. */
export function StopPin({ number }: { number: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.pin, number === 0 && styles.homePin]}>
      {number === 0 ? (
        <Icon icon={House} size={15} color="card" />
      ) : (
        <Text variant="label" color="onAccent" allowFontScaling={false}>
          {number}
        </Text>
      )}
    </View>
  );
}
