import { Stepper } from '../stepper';

export const BufferField = (props: {
  value: number;
  onChange: (minutes: number) => void;
}) => (
  <Stepper
    {...props}
    label="Buffer between visits"
    hint="Time to pack up, park and set up, on top of the drive."
    min={0}
    max={60}
    step={5}
    text={`${props.value} min`}
  />
);
