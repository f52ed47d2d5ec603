<!-- Food fills 272 by 216. -->
<g>
  <include part="tray-shadow"/>
  <rect x="-176" y="-44" width="352" height="88" rx="20" fill="{glaze -8}"/>
  <path d="M-165 -22v44M165 -22v44" stroke="{glaze -25}" stroke-width="6"/>
  <rect x="-154" y="-126" width="308" height="252" rx="34" fill="{glaze}"/>
  <rect x="-143" y="-115" width="286" height="230" rx="26" fill="#fbf3e4"/>
</g>
