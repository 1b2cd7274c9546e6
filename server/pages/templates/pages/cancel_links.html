Cancel in the <a href="https://apps.apple.com/account/subscriptions">App Store</a> or on
<a href="https://play.google.com/store/account/subscriptions">Google Play</a>.
