// Runs in the approval page. A desktop browser cannot follow a dapple:// URL, so the preview opens
// the page as a popup and receives the URL as a message.
const redirectUrl = document.getElementById('redirect').href;

if (window.opener) {
  window.opener.postMessage({ redirectUrl }, '*');
  window.close();
} else {
  window.location.replace(redirectUrl);
}
