<g>
  <background>
    <g transform="translate(170 5) rotate(5)">
      <rect x="-20" y="-86" width="40" height="13" rx="6.5" fill="{glaze}"/>
      <path d="M-7 -122h3L-4 128h-8zM4 -122h3L12 128h-8z" fill="#c8955c"/>
      <path d="M-8 92v35M8 92v35" stroke="{glaze}" stroke-width="8"/>
    </g>
  </background>
</g>
