export default {
  title: 'Terms and privacy',
  bookings: {
    title: 'Bookings and payment',
    text: 'Musicians and venues are independent and set their own prices. You pay the listed price, and Harbour Jam keeps 10% of it from the provider. We hold the amount when you book and normally charge it 24 hours before the start. Checkout shows the exact time.',
  },
  cancellations: {
    title: 'Cancelling and rescheduling',
    text: 'Cancel at least 48 hours ahead for a full refund, or at least 24 hours ahead for half. Later cancellations are not refunded. If the provider cancels, you get everything back. You can reschedule twice, at least 24 hours ahead.',
  },
  conduct: {
    title: 'Keeping everyone safe',
    text: 'We have zero tolerance for harassment, threats, nudity and scams. Keep contact and payment inside the app. Messages, photos and public text are checked automatically, and our moderators may read what is flagged or reported and suspend accounts.',
  },
  data: {
    title: 'Your data',
    text: 'We keep your email, name, bookings and messages to run the service. Card numbers go to the card processor and never reach our servers. Deleting your account erases your personal data and leaves only anonymous payment records. If an account is suspended or has an open report when it is deleted, we keep a one-way code of its email for up to 2 years, and any reported text for 30 days.',
  },
  practice: {
    title: 'Your music',
    text: 'Tracks that you import, and everything the tuner hears, stay on your phone. Import only music that you have the right to use.',
  },
  credits: {
    title: 'Credits',
    text: 'Beats and chords use BeatNet by Heydari, Cwitkowitz and Duan (CC BY 4.0) and crema by Brian McFee (BSD 2-Clause). The stem model (CC BY-SA 4.0) was trained on Creative Commons music by Josh Woodward, Lorenzo’s Music and many others, all named in the Harbour Jam documentation. Audio decoding uses FFmpeg (LGPL).',
  },
};
