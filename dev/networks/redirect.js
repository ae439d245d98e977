// Runs in the approval page. A desktop browser cannot follow a dapple:// URL, so the preview opens
// the page as a popup, receives the URL as a message and closes it.
const redirectUrl = document.getElementById('redirect').href;

if (window.opener) {
  window.opener.postMessage({ redirectUrl }, '*');
} else {
  window.location.replace(redirectUrl);
}
