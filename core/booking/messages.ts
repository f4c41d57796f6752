// Texts for the phone's messaging app, where the hairdresser reads them over.
// Dates and times come in already written in the phone's locale.

interface Parties {
  firstName: string;
  businessName: string;
}

export interface VisitText extends Parties {
  date: string;
  time: string;
  /** The further visits of a repeat booking, each as a date with its time. */
  following?: readonly string[];
}

const letter = ({ firstName, businessName }: Parties, body: string) =>
  `Hello ${firstName}, ${body}\n${businessName}`;

const andThen = ({ following = [] }: VisitText) =>
  following.length > 0 ? ` After that: ${following.join('; ')}.` : '';

export const confirmationText = (visit: VisitText) =>
  letter(
    visit,
    `your hair appointment is booked for ${visit.date} at ${visit.time}.${andThen(visit)} See you then!`,
  );

export const changeText = (visit: VisitText) =>
  letter(
    visit,
    `your hair appointment has moved to ${visit.date} at ${visit.time}.${andThen(visit)} Please tell me if that does not suit you.`,
  );

export const runningLateText = (
  late: Parties & { minutes: number; arrivalTime: string },
) =>
  letter(
    late,
    `I am running about ${late.minutes} minutes late and should be with you by ${late.arrivalTime}. Sorry to keep you waiting!`,
  );
