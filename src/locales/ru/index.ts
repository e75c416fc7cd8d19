import account from './account.json';
import auth from './auth.json';
import bookingForm from './bookingForm.json';
import bookings from './bookings.json';
import chat from './chat.json';
import common from './common.json';
import disputes from './disputes.json';
import earnings from './earnings.json';
import extensions from './extensions.json';
import favourites from './favourites.json';
import notifications from './notifications.json';
import owner from './owner.json';
import parking from './parking.json';
import profile from './profile.json';
import reviews from './reviews.json';
import safety from './safety.json';
import search from './search.json';
import series from './series.json';
import space from './space.json';
import spaceEditor from './spaceEditor.json';
import uploads from './uploads.json';
import vehicles from './vehicles.json';

export const ru = {
  account,
  auth,
  bookingForm,
  bookings,
  chat,
  common,
  disputes,
  earnings,
  extensions,
  favourites,
  notifications,
  owner,
  parking,
  profile,
  reviews,
  safety,
  search,
  series,
  space,
  spaceEditor,
  uploads,
  vehicles,
};
