<g>
  <background>
    <g transform="translate(172 20) rotate(7)">
      <path d="M3 -40V124" stroke="#2b2118" stroke-opacity=".08" stroke-width="11"/>
      <ellipse cx="3" cy="-58" rx="18" ry="27" fill="#2b2118" fill-opacity=".08"/>
      <path d="M0 -40V120" stroke="#c8955c" stroke-width="9"/>
      <ellipse cy="-62" rx="17" ry="26" fill="#d6a56c"/>
      <ellipse cy="-63" rx="11.5" ry="19" fill="#cd9a60"/>
    </g>
  </background>
</g>
