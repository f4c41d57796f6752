import { RowsCard } from './card';
import type { IconType } from './icon';
import { ListRow } from './list-row';
import { Sheet } from './sheet';
import type { Tone } from './tones';

export interface MenuItem {
  title: string;
  detail?: string;
  icon: IconType;
  tone?: Tone;
  onPress: () => unknown;
}

interface Props {
  title: string;
  items: (MenuItem | false)[];
  onClose: () => void;
}

/** A list of further actions, which closes when one is chosen. */
export const MenuSheet = ({ title, items, onClose }: Props) => (
  <Sheet title={title} onClose={onClose}>
    <RowsCard>
      {items.map(
        (item) =>
          item && (
            <ListRow
              key={item.title}
              {...item}
              end={null}
              onPress={() => {
                onClose();
                return item.onPress();
              }}
            />
          ),
      )}
    </RowsCard>
  </Sheet>
);
