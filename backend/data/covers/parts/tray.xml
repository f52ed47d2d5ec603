<g>
  <include part="tray-shadow"/>
  <rect x="-156" y="-126" width="312" height="252" rx="22" fill="#66707c"/>
  <rect x="-146" y="-116" width="292" height="232" rx="14" fill="#4c5560"/>
  <rect x="-140" y="-110" width="280" height="220" rx="5" fill="#ecd6ae" transform="rotate(-1)"/>
</g>
