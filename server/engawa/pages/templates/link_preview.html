<meta property="og:type" content="website" />
<meta property="og:site_name" content="Engawa" />
<meta property="og:title" content="{{ title }}" />
<meta property="og:description" content="{{ description }}" />
<meta property="og:image" content="{{ public_url }}/static/icon.png" />
<meta name="twitter:card" content="summary" />
