<g>
  <include part="table"/>
  <include part="lined-board"/>
  <g transform="rotate(-20)">
    <rect x="-136" y="14" width="280" height="58" rx="29" fill="#2b2118" fill-opacity=".13"/>
    <rect x="-140" y="8" width="280" height="54" rx="27" fill="#dfa254"/>
    <include part="filling-layers" transform="translate(0 6) scale(1.28 1.1)"/>
    <path d="M-142 -28C-142 -78 -60 -74 0 -74S142 -78 142 -28Q142 -18 120 -18H-120Q-142 -18 -142 -28" fill="#e5aa58"/>
    <path d="M-96 -38l30 -22M-42 -38l30 -24M12 -38l30 -24M66 -38l28 -21" stroke="#f9e2ae" stroke-width="9"/>
    <scatter of="herb chilli" count="8" area="rect -120 -22 240 30"/>
  </g>
</g>
