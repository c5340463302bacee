import type { AppDriver } from './AppDriver';
import { holdGuitarLessonAsOtherClient, selectGuitarLesson } from './steps';

/** Opens Checkout for four Thursdays from 14 January, of which 21 January is taken. */
export async function repeatGuitarLesson(app: AppDriver): Promise<void> {
  await app.signInAs('Client');
  await holdGuitarLessonAsOtherClient(app, '2027-01-21T19:00:00+08:00');
  await selectGuitarLesson(app);
  await app.pressButton(app.t('profile.bookNow'));
  await app.pressControl('switch', app.t('series.repeat'));
}
