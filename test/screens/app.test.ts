// These render the native components, and cover what a browser cannot show.
// They share one test file, because Jest loads the app and the server anew for each.
import './topics/sign-in';
import './topics/camera';
import './topics/links';
import './topics/form';
import './topics/ballot';
import './topics/meeting';
import './topics/keyboard';
import './topics/screen-reader';
import './topics/sheets';
