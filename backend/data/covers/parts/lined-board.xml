<g>
  <include part="board"/>
  <rect x="-138" y="-111" width="276" height="218" rx="4" fill="#fffaf0" transform="rotate(-2.5)"/>
</g>
