<!-- A small dish of sauce. Colour: main. -->
<g>
  <include part="round-shadow" transform="translate(2 4) scale(0.42)"/>
  <circle r="37" fill="#fff" stroke="#e6e2da"/>
  <circle r="30" fill="{main -10}"/>
  <circle cx=".5" cy="1.5" r="28" fill="{main}"/>
  <path d="M-17 -4A17 17 0 0 1 4 -16" stroke="{main +40}" stroke-width="3"/>
  <scatter of="seed flakes herb" limit="1" count="4" max-extent="6" area="circle 0 0 22"/>
</g>
