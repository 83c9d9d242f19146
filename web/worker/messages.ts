/** The message with which a tab asks the service worker to show a notification. */
export interface NotificationRequest {
  title: string;
  body: string;
  tag: string;
  /** Opened by a click if the requesting tab has been closed. */
  url: string;
}
