<g>
  <background>
    <g transform="translate(173 15) rotate(5)">
      <path d="M3 -30V124" stroke="#2b2118" stroke-opacity=".08" stroke-width="10"/>
      <path d="M0 -36V120" stroke="#c9a25e" stroke-width="8"/>
      <path d="M-14 -58H14Q14 -34 0 -32Q-14 -34 -14 -58" fill="#d4b06e"/>
      <path d="M-12 -56V-90M-4 -56V-92M4 -56V-92M12 -56V-90" stroke="#d4b06e" stroke-width="4"/>
    </g>
  </background>
</g>
